import { extractText } from 'unpdf';

// Screens behind the current one stay in the page, hidden.
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getLabel(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export async function pickDate(page, label, value) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await getLabel(page, 'Picker value').fill(value);
  await pressButton(page, 'Done');
}

export async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

export function chooseCsvFile(page, buttonName, lines) {
  const buffer = Buffer.from(lines.join('\r\n'));
  return chooseFile(page, buttonName, { name: 'import.csv', mimeType: 'text/csv', buffer });
}

/** Presses the app's button `name`, then `outcome` (Pay, Fail or Cancel) on the gateway's page. */
export async function payAtGateway(page, name, outcome = 'Pay') {
  const [gatewayPage] = await Promise.all([
    page.context().waitForEvent('page'),
    pressButton(page, name),
  ]);
  await pressButton(gatewayPage, outcome);
  await gatewayPage.getByRole('link', { name: 'Open Fairlead' }).waitFor();
  await gatewayPage.close();
}

/** Completes the contact and code steps of the sign-in screen. */
export async function enterCode(page, server, contact) {
  await page.getByRole('textbox', { name: /^Email/ }).fill(contact);
  await pressButton(page, 'Send code');
  await typeCode(page, server, contact);
}

export async function typeCode(page, server, contact) {
  await getLabel(page, 'Six-digit code').waitFor();
  const [message] = await server.listMessages(contact);
  await getLabel(page, 'Six-digit code').fill(message.body.match(/\d{6}/)[0]);
}

export async function signUp(page, server, { email, referralCode = '' }) {
  await enterCode(page, server, email);
  await getLabel(page, 'Full name').fill("Zoë D'Souza");
  await pickDate(page, 'Date of birth', '1999-03-01');
  await getLabel(page, 'Mobile number').fill('91234 56789');
  await getLabel(page, 'Referral code (optional)').fill(referralCode);
  await page.getByRole('checkbox', { name: 'I accept the privacy notice' }).click();
  await pressButton(page, 'Create account');
}

/** Returns the text of the PDF that the app is showing. */
export async function readOpenPdf(page) {
  const uri = await page.getByTitle('PDF').filter({ visible: true }).getAttribute('src');
  const bytes = await page.evaluate(
    async (url) => [...new Uint8Array(await (await fetch(url)).arrayBuffer())],
    uri,
  );
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
