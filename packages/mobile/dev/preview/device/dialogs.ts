// The system's alert, as an HTML dialog.

import type { Dialogs } from '../../../src/device/system';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const created = Object.assign(document.createElement(tag), properties);
  created.append(...children);
  return created;
}

export const dialogs: Dialogs = {
  confirm({ title, message = '', confirmLabel, cancelLabel }) {
    const dialog = element(
      'dialog',
      { role: 'alertdialog' },
      element('h2', {}, title),
      element('p', {}, message),
      element(
        'form',
        { method: 'dialog' },
        element('button', {}, cancelLabel),
        element('button', { value: 'yes' }, confirmLabel)
      )
    );
    document.body.append(dialog);
    dialog.showModal();
    return new Promise(resolve => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === 'yes');
      });
    });
  },
};
