import { createElement } from './create-element';

const TOAST_DURATION_MS = 2000;

export function showToast(message: string): void {
  document.querySelector('.toast')?.remove();
  const toast = createElement('div', { className: 'toast', role: 'status', textContent: message });
  document.body.append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}
