import { dxsoUploader } from './dxso-uploader';
import { extfUploader } from './extf-uploader';

function createUpload(datevJobId) {
  return {
    id: 'transfer-1',
    month: '2027-01',
    files: [{ name: 'EXTF_Kasse.csv', content: Buffer.from('') }],
    datevJobId,
    markSent: jest.fn(),
    storeJobId: jest.fn(),
  };
}

it('does not read an EXTF job in the call that creates it', async () => {
  const callClient = jest
    .fn()
    .mockResolvedValueOnce(Response.json([]))
    .mockResolvedValueOnce(new Response(null, { status: 202, headers: { location: '/jobs/new' } }));

  const result = await extfUploader.advanceUpload(callClient, createUpload(null));

  expect(result).toEqual({ state: 'pending', detail: null });
});

it('clears the id of a deleted dxso job if creating the next job fails', async () => {
  const upload = createUpload('open-job');
  const callClient = jest
    .fn()
    .mockResolvedValueOnce(Response.json({ status: 0 }))
    .mockResolvedValueOnce(new Response(null, { status: 204 }))
    .mockRejectedValueOnce(new Error('DATEV is unavailable'));

  await expect(dxsoUploader.advanceUpload(callClient, upload)).rejects.toThrow('unavailable');

  expect(upload.storeJobId).toHaveBeenLastCalledWith(null);
});
