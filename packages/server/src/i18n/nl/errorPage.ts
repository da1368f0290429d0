import type { Dutch } from '../languages';

export const errorPage: Dutch['errorPage'] = {
  unknownTitle: 'Deze link werkt niet',
  unknown:
    'Misschien is hij onvolledig of ingetrokken. Controleer of je de hele link hebt geopend, of vraag de afzender om een nieuwe.',
  unavailableTitle: 'Deze pagina is nu niet beschikbaar',
  unavailable: 'De server heeft een probleem. Probeer het zo opnieuw.',
};
