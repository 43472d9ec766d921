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
      introduction:
        'We train merchant-navy officers and ratings, from their first safety course to their certificate of competency.',
      certification:
        'Approved by the Directorate General of Shipping for STCW and competency courses. Our quality system is certified to ISO 9001.',
      faculty:
        'Master mariners and chief engineers with recent sea time on tankers, gas carriers and container ships teach every batch.',
      facilities:
        'Two full-mission bridges, an engine room simulator, a liquid cargo simulator, a fire-fighting mock-up, a survival pool and a 120-bed hostel.',
      placementRecord:
        'Our placement cell works with 35 ship managers and holds campus interviews every quarter.',
      foundingYear: 2004,
      graduateCount: 48_000,
      placementPercent: 92,
    })
    .execute();
  await transaction.database.updateTable('membershipPlan').set({ isOnSale: true }).execute();
}
