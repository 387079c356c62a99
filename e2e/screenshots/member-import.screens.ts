import { createOffice, defineScenario } from '../support';
import { createCsvFile } from '../support/files';

const REGISTER_LINES = [
  'Member no.,Name,Ward,Phone,Address,Family size',
  '214,सीता चौधरी,5,9845012345,सौराहा,4',
  '215,Ram Mahato,6,9812345670,Bachhauli,6',
  '216,श्रीकृष्ण बोटे,6,,बोटे टोल,3',
  '217,Gita Gurung,7,9.84501E+09,Hattisar,5',
  '218,,7,9845099999,Hattisar,2',
  '215,Hari Thapa,6,,Bachhauli,4',
];

defineScenario(
  'member-import',
  async () => ({ email: (await createOffice()).admin.email, route: '/member-import' }),
  async ({ phone, page, t, capture }) => {
    const pickButton = phone.getButton(t('memberImport.pickFile'));
    const pickOtherButton = phone.getButton(t('memberImport.pickOtherFile'));
    await pickButton.waitFor();
    await capture('member-import');

    await phone.pickFile(pickButton, createCsvFile(REGISTER_LINES.slice(1)));
    await phone.getText(t('memberImport.refused')).waitFor();
    await capture('member-import-refused');

    await phone.setAirplaneMode(true);
    await phone.pickFile(pickOtherButton, createCsvFile(REGISTER_LINES));
    await phone.getButton(t('common.actions.retry')).waitFor();
    await capture('member-import-offline');

    await phone.setAirplaneMode(false);
    await phone.getButton(t('common.actions.retry')).click();
    await phone.getText(t('memberImport.preview.faulty.hint')).waitFor();
    await capture('member-import-faulty');

    await page.getByRole('radio', { name: t('memberImport.preview.new.label') }).click();
    await capture('member-import-new');

    await phone.getButton(t('memberImport.addMembers', { count: 3 })).click();
    await phone.getText(t('memberImport.done.message')).waitFor();
    await capture('member-import-done');
  },
);
