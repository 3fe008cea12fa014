/** Makes every storage write reject after `delayMs` of fake time. */
export function failWritesAfter({ storage }, delayMs) {
  storage.setItem = () =>
    new Promise((_resolve, reject) => setTimeout(() => reject(new Error('disk full')), delayMs));
}
