import { FACE_WIDTH, FRONT_GEOMETRY } from '../src/data/faceGeometry';

/**
 * Opens `path` on 2027-01-10, with sample data when `scenario` is given. `configure` is serialized
 * and runs in the page with the stand-in services, before the app launches.
 */
export async function openApp(page, { path = '/', scenario, configure } = {}) {
  await page.clock.setSystemTime('2027-01-10T09:41:00-08:00');
  if (configure) await page.addInitScript(`globalThis.configureDevServices = ${configure}`);
  const query = new URLSearchParams({ menu: 'off', ...(scenario && { scenario }) });
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
  await page.getByRole('heading').first().waitFor();
}

export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Taps the centre of `zoneId` on the visible front view. */
export async function tapZone(page, zoneId) {
  const map = page.getByRole('img', { name: 'Face map, front view' }).last();
  const scale = (await map.boundingBox()).width / FACE_WIDTH;
  const [x, y] = FRONT_GEOMETRY.zones.find((shape) => shape.id === zoneId).center;
  await map.click({ position: { x: x * scale, y: y * scale } });
}

/** Scrolls the first visible element with the text `text` to the top of its scroll view. */
export async function scrollToText(page, text) {
  await page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
