import type { Printer } from './types';

/** A4 inside its margins, in CSS pixels. */
const PAPER_WIDTH = 670;

// Screens scroll inside fixed frames, which would print one cut-off page. A copy outside them flows freely.
addEventListener('beforeprint', () => {
  const shown = [...document.querySelectorAll('#printable')].find(part => part.clientHeight > 0);
  if (shown) {
    const copy = document.body.appendChild(shown.cloneNode(true) as HTMLElement);
    // Scaled as a whole, since the charts were drawn for the width they have on screen.
    copy.style.cssText = `width: ${shown.clientWidth}px; zoom: ${PAPER_WIDTH / shown.clientWidth}`;
    copy.id = 'print-copy';
    addEventListener('afterprint', () => copy.remove(), { once: true });
  }
});

export const printer: Printer = { print: () => print() };
