import type { Printer } from './types';

// Screens scroll inside fixed frames, which would print one cut-off page. A copy outside them flows freely.
addEventListener('beforeprint', () => {
  const shown = [...document.querySelectorAll('#printable')].find(part => part.clientHeight > 0);
  if (shown) {
    const copy = document.body.appendChild(shown.cloneNode(true) as Element);
    copy.id = 'print-copy';
    addEventListener('afterprint', () => copy.remove(), { once: true });
  }
});

export const printer: Printer = { print: () => print() };
