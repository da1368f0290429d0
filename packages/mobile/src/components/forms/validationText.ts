// Words a field's error, whose message is a key that its schema gave.

import type { TFunction } from 'i18next';
import type { FieldError } from 'react-hook-form';

export function validationText(t: TFunction, { message }: FieldError): string {
  return t(`validation.${message}`, { defaultValue: t('validation.invalid') });
}
