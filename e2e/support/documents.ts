import { addDocument, replaceFile } from '@forestry/sync/documents/commands';
import { listVersions } from '@forestry/sync/documents/queries';
import { bytesOf } from './firm';

const fileOn = async (device, fileName) => ({
  fileKey: await device.files.add(bytesOf(fileName)),
  mime: 'application/pdf',
  fileName,
  size: bytesOf(fileName).length,
});

export async function file(device, title, more = {}) {
  const input = { ...(await fileOn(device, title)), title, ...more };
  return device.write((writer) => addDocument(writer, input));
}

export async function replace(device, { id }, fileName) {
  const next = await fileOn(device, fileName);
  await device.write((writer) => replaceFile(writer, id, next));
}

export const history = async (device, { id }) => listVersions(device, await device.get('document', id));
