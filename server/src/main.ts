import { loadSettings, serverSettingsSchema } from './config.ts';
import type { Context } from './context.ts';
import { createProductionContext, startProductionServer } from './production.ts';

const settings = loadSettings(serverSettingsSchema);

const context: Context = {
  ...createProductionContext(settings),
  // A vendor's adapter is passed here as `paymentGateway`, `smsSender` or `pushSender`.
};

await startProductionServer(context, settings);
