export function createFakeFiles() {
  return {
    pickFile: jest.fn(async () => ({ name: 'leads.csv', size: 2048, formDataPart: 'Address' })),
    shareCsvDownload: jest.fn(async () => undefined),
  };
}
