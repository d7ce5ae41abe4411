import { invalidArgument } from './google-refusal';

/** Insists on a mask, and gives a function that keeps only the fields that it names. */
export function masking(readMask?: string): (resource: object) => object {
  if (!readMask) throw invalidArgument('read_mask', 'Field is required');
  const fields = readMask.split(',').map(path => path.replace(/\..*/, ''));
  return resource =>
    Object.fromEntries(Object.entries(resource).filter(([name]) => fields.includes(name)));
}
