import { renderUnicodeCompact } from 'uqr';
import { loadSettings, publicUrl, type Settings } from '../core/settings';
import {
  newTagId,
  provisionTags,
  type ProvisionedTag,
} from '../tags/provisioning';
import { commandPrefix, say } from './terminal';
import { withDatabase } from './withDatabase';

interface TagAddOptions {
  count?: number;
  type: string;
  offlineAfter: number;
  json?: boolean;
}

export const reportUrl = (base: string, { id, secret }: ProvisionedTag) =>
  `${base}/ingest/${id}?key=${secret}&state=open`;

function tagPortUrl({ PUBLIC_URL, TAG_PORT }: Settings) {
  const host = PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'SERVER-ADDRESS';
  return `http://${host}:${TAG_PORT}`;
}

function printLabel(settings: Settings, tag: ProvisionedTag) {
  say(
    `ID          ${tag.id}`,
    `Secret      ${tag.secret}`,
    `Type        ${tag.sensorType}`,
    `Report URL  ${reportUrl(publicUrl(settings), tag)}`,
    ...(settings.TAG_PORT
      ? [`Without TLS ${reportUrl(tagPortUrl(settings), tag)}`]
      : []),
    `Try it      ${commandPrefix} tag simulate --id ${tag.id} --secret ${tag.secret}`,
    renderUnicodeCompact(tag.id, { border: 2 }),
  );
}

export async function tagAdd(givenIds: string[], options: TagAddOptions) {
  const {
    count,
    type: sensorType,
    offlineAfter: offlineAfterSeconds,
  } = options;
  if (givenIds.length > 0 && count !== undefined) {
    throw new Error('Give IDs or --count, not both');
  }
  const ids =
    givenIds.length > 0
      ? givenIds
      : Array.from({ length: count ?? 1 }, newTagId);
  const settings = loadSettings();
  const tags = await withDatabase(settings, database =>
    provisionTags(database, ids, { sensorType, offlineAfterSeconds }),
  );
  if (options.json) {
    say(JSON.stringify(tags));
    return;
  }
  tags.forEach(tag => printLabel(settings, tag));
  say(
    'A secret is shown only once. Claim a tag in the app under Devices, by its ID or QR code.',
  );
}
