import type { Confirmation } from '../../src/services/services';
import { createElement } from './create-element';

export function showConfirmation({ title, message, cancelLabel, actions }: Confirmation): void {
  // Every button of a form with this method closes the dialog.
  const form = createElement('form', { method: 'dialog' });
  form.append(
    createElement('strong', { textContent: title }),
    createElement('p', { textContent: message }),
    ...actions.map(({ label, isDestructive, onPress }) =>
      createElement('button', {
        textContent: label,
        className: isDestructive ? 'destructive' : '',
        onclick: () => onPress(),
      }),
    ),
    createElement('button', { textContent: cancelLabel, autofocus: true }),
  );
  const dialog: HTMLDialogElement = createElement('dialog', {
    role: 'alertdialog',
    onclose: () => dialog.remove(),
  });
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
}
