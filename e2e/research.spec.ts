import Papa from 'papaparse';

import { expect } from './support';
import { importNewZone, test } from './support/adminZones';
import {
  addMember,
  closeProject,
  createProjectName,
  defineProject,
  exportRecords,
  recordOffline,
  syncRecord,
} from './support/projects';

test('an organisation sets up a zone and a project, and exports a record made offline', async ({
  page,
  phone,
  signIn,
  createPhone,
  zoneName,
}) => {
  test.slow();
  const projectName = createProjectName();
  await signIn('admin', { url: '/admin/zones', position: null });
  await importNewZone(phone, zoneName);
  await page.getByLabel('Search zones').fill(zoneName);
  await expect(page.getByRole('button', { name: zoneName })).toContainText('No-take');

  const memberPhone = await createPhone();
  const member = await signIn('fresh', { phone: memberPhone });
  await defineProject(page, projectName);
  await addMember(page, projectName, member.user.email);
  await recordOffline(memberPhone, projectName);
  await syncRecord(memberPhone);
  const csv = await exportRecords(page, projectName);
  await closeProject(page, projectName);

  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toEqual([
    expect.objectContaining({
      Email: member.user.email,
      'Water temperature (°C)': '-1.5',
      Visibility: 'Murky',
      'Haul-out': expect.stringMatching(/\w{32}/),
      Note: "'=1+1",
    }),
  ]);
});
