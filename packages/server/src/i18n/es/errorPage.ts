import type { Spanish } from '../languages';

export const errorPage: Spanish['errorPage'] = {
  unknownTitle: 'Este enlace no funciona',
  unknown:
    'Puede que esté incompleto o que lo hayan retirado. Comprueba que has abierto el enlace entero, o pide otro a quien te lo envió.',
  unavailableTitle: 'Esta página no está disponible ahora',
  unavailable:
    'El servidor tiene un problema. Inténtalo de nuevo en un momento.',
};
