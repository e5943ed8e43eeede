/** The scanner's camera and permission states. */
import type { PreviewSettings } from '../../preview/previewSettings';
import {
  createLongText,
  type ScenarioContext,
  type Scenarios,
} from '../scenario';

async function openScanner(
  { openApp, openTab, pressButton }: ScenarioContext,
  settings?: Partial<PreviewSettings>,
): Promise<void> {
  await openApp('maya@northfield.example', settings);
  await openTab('Printers');
  await pressButton(/^Scan/);
}

export const scenarios: Scenarios = {
  async camera(phone) {
    const { page, fillField, capture } = phone;
    await openScanner(phone);
    await capture('camera');
    await phone.pressControl('switch', 'Flashlight');
    await fillField('Label text', 'CNB8K2X0417');
    await page.keyboard.press('Enter');
    await capture('unknown-code-with-torch');
    await phone.disconnectNetwork();
    await fillField('Label text', createLongText(300));
    await page.keyboard.press('Enter');
    await capture('unknown-code-offline');
  },
  async denied(phone) {
    await openScanner(phone, {
      cameraPermission: 'denied',
      cameraRequestResult: 'denied',
    });
    await phone.capture('explanation');
    await phone.pressButton('Continue');
    await phone.capture('denied');
  },
  async blocked(phone) {
    await openScanner(phone, { cameraPermission: 'blocked' });
    await phone.capture('blocked');
  },
  async failure(phone) {
    await openScanner(phone, { cameraState: 'failing' });
    await phone.capture('camera-failure');
  },
};
