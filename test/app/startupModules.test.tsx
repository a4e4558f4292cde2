import { openTab, renderApp } from '../support/renderApp';

// A factory runs when its module is first required, so loading either library fails this test.
jest.mock('xlsx', () => {
  throw new Error('module=xlsx was loaded before a file was read');
});
jest.mock('pdf-lib', () => {
  throw new Error('module=pdf-lib was loaded before a PDF was requested');
});

it('starts and opens Reports without loading xlsx or pdf-lib', async () => {
  const { diagnostics } = await renderApp({ items: [{}], subscription: 'active' });

  await openTab('Reports');

  expect(diagnostics.captureError).not.toHaveBeenCalled();
});
