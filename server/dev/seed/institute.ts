import type { TransactionScope } from '../../src/database/transaction.ts';

export async function seedInstitute(transaction: TransactionScope): Promise<void> {
  await transaction.database
    .updateTable('institute')
    .set({
      name: 'Fairlead Maritime Academy',
      address: 'Plot 14, Harbour Road, CBD Belapur, Navi Mumbai 400614',
      // From the range that North America reserves for fiction, so a tap reaches nobody.
      phone: '+12025550142',
      whatsapp: '+12025550143',
    })
    .execute();
  await transaction.database.updateTable('membershipPlan').set({ isOnSale: true }).execute();
}
