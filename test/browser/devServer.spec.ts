import { expect } from '@playwright/test';
import { test } from '../../dev/playwright/fixtures';

test.use({ datasetName: 'empty' });

test('refuses a request from another origin', async ({ request }) => {
  const response = await request.post('/device/getDirectories', {
    data: [],
    headers: { 'Sec-Fetch-Site': 'cross-site' },
  });

  expect(response.status()).toBe(403);
});

test('refuses a path outside its data directory', async ({ request, server }) => {
  const response = await request.post('/device/exists', {
    data: [`${server.dataDirectory}/../other`],
    headers: { 'Sec-Fetch-Site': 'same-origin' },
  });

  expect(await response.text()).toContain('Path is outside the permitted directory');
});
