import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { sumBy } from '@wayfellow/core/collections';
import { imageRoutes } from '@wayfellow/core/contracts/images';
import { MAX_IMAGE_BYTES } from '@wayfellow/core/limits';
import { unzipSync } from 'fflate';
import type { Sharp } from 'sharp';
import { beforeAll, describe, expect, onTestFinished } from 'vitest';
import type { ServerProcess } from '../support/serverProcess';
import { startStalledUpload } from '../support/stalledUpload';
import { createExport, downloadArchive } from '../support/testExports';
import { createGroup } from '../support/testGroups';
import { createImage, uploadImage } from '../support/testImages';
import { createUser } from '../support/testUsers';
import { buildLargeRejectedRecord } from '../support/testWalks';
import { waitUntil } from '../support/waitUntil';
import { createWalker, test as deploymentTest } from './deployment';

const BUILT_ENTRY = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));
const MAX_RESIDENT_MB = 512;
const HISTORY_DAYS = 3 * 365;
const PHOTO_COUNT = 600;

// A sample for every minute of every day.
const INSERT_EVIDENCE = `
  insert into activity_evidence
    (id, user_id, source, device_source, date, steps, distance_m, samples, span, submitted_at, verdict)
  select gen_random_uuid(), $1, 'health_store', 'Phone', date '2020-01-01' + day, 14400, 10080, samples,
    '{"start": 0, "end": 86400000}', now(), 'verified'
  from generate_series(1, ${HISTORY_DAYS}) as day, (
    select jsonb_agg(jsonb_build_object('start', start, 'end', start + 60000, 'steps', 10, 'distanceM', 7)) as samples
    from generate_series(0, 86340000, 60000) as start
  ) as full_day`;
const INSERT_PHOTOS = `
  insert into images (id, group_id, uploader_id, content, width, height, created_at)
  select gen_random_uuid(), $2, $1, repeat('x', 500000)::bytea, 1600, 1200, now()
  from generate_series(1, ${PHOTO_COUNT})`;

const test = deploymentTest.extend<{ server: ServerProcess }>({
  server: async ({ deployment }, provide) =>
    provide(await deployment.startServer({ nodeArguments: [BUILT_ENTRY] })),
});

function readProcessPeakMb(pid: number | string) {
  return Number(readProcFile(`${pid}/status`).match(/VmHWM:\s+(\d+) kB/)?.[1] ?? 0) / 1024;
}

/** Empty once the process has exited. */
function readProcFile(path: string) {
  try {
    return readFileSync(`/proc/${path}`, 'utf8');
  } catch {
    return '';
  }
}

/**
 * The heap cap does not cover buffers and decoders, so the kernel's figures are checked as well.
 * Returns a function that reads the server's peak plus the peak of its child processes.
 */
function watchMemory({ child: { pid } }: ServerProcess) {
  let childPeakMb = 0;
  const timer = setInterval(() => {
    const childIds = readProcFile(`${pid}/task/${pid}/children`).split(' ').filter(Boolean);
    childPeakMb = Math.max(childPeakMb, sumBy(childIds, readProcessPeakMb));
  }, 20);
  onTestFinished(() => clearInterval(timer));
  return () => {
    const serverPeakMb = readProcessPeakMb(pid!);
    expect(serverPeakMb).toBeGreaterThan(0);
    return serverPeakMb + childPeakMb;
  };
}

async function createMembers(server: ServerProcess, memberCount: number) {
  const members = await Promise.all(
    Array.from({ length: memberCount }, (_, index) => createUser(server, `Walker ${index}`)),
  );
  return { members, group: await createGroup(members[0], members.slice(1)) };
}

describe.runIf(process.platform === 'linux')(
  'the built server stays within 512 MB',
  { timeout: 300_000 },
  () => {
    beforeAll(() => void execFileSync('npm', ['run', 'build', '-w', 'server']));

    test('exporting three years of history', async ({ deployment, server }) => {
      const readPeakMb = watchMemory(server);
      const { walker, group } = await createWalker(server);
      await deployment.adminClient.query(INSERT_EVIDENCE, [walker.id]);
      await deployment.adminClient.query(INSERT_PHOTOS, [walker.id, group.id]);

      const { id } = await createExport(walker, { timeoutMs: 240_000 });
      const archive = await downloadArchive(walker, id);

      const fileSizes: number[] = [];
      unzipSync(archive, {
        filter({ originalSize }) {
          fileSizes.push(originalSize);
          return false;
        },
      });
      expect(fileSizes).toHaveLength(3 + PHOTO_COUNT);
      expect(Math.max(...fileSizes)).toBeGreaterThan(HISTORY_DAYS * 1440 * 80);
      expect(readPeakMb()).toBeLessThan(MAX_RESIDENT_MB);
    });

    test.for([
      {
        format: 'progressive JPEG',
        encode: (image: Sharp) =>
          image.withMetadata({ orientation: 6 }).jpeg({ progressive: true }),
      },
      {
        format: 'interlaced PNG',
        encode: (image: Sharp) => image.png({ progressive: true, compressionLevel: 1 }),
      },
    ])('four 50-megapixel uploads at once, as $format', async ({ encode }, { server }) => {
      const readPeakMb = watchMemory(server);
      const { members, group } = await createMembers(server, 4);
      const config = {
        data: await encode(createImage(8160, 6120)).toBuffer(),
        headers: { 'Content-Type': 'image/jpeg' },
        timeout: 0,
      };

      const images = await Promise.all(
        members.map((member) =>
          member.call(
            imageRoutes.uploadImage,
            { params: { id: group.id, imageId: randomUUID() } },
            config,
          ),
        ),
      );

      expect(images.map(({ width, height }) => width * height)).toEqual(Array(4).fill(1600 * 1200));
      expect(readPeakMb()).toBeLessThan(MAX_RESIDENT_MB);
    });

    test('60 stalled uploads of 10 MB', async ({ server }) => {
      const readPeakMb = watchMemory(server);
      const {
        members: [bystander, ...uploaders],
        group,
      } = await createMembers(server, 13);
      const bytes = Buffer.alloc(MAX_IMAGE_BYTES);

      const uploads = await Promise.all(
        Array.from({ length: 60 }, (_, index) =>
          startStalledUpload(uploaders[index % uploaders.length], group.id, bytes),
        ),
      );
      onTestFinished(() => uploads.forEach(({ abort }) => abort()));
      await waitUntil(
        'two bodies are read',
        () => uploads.filter(({ isBodySent }) => isBodySent).length >= 2,
      );

      expect(await uploadImage(bystander, group.id)).toMatchObject({ width: 64 });
      expect(readPeakMb()).toBeLessThan(MAX_RESIDENT_MB);
    });

    test('550 large rejected records, 40 at a time', async ({ server }) => {
      const readPeakMb = watchMemory(server);
      const { walker, today } = await createWalker(server);
      const reader = await createUser(server, 'Ben');
      const record = buildLargeRejectedRecord(Date.now(), today);
      const ids = Array.from({ length: 550 }, () => randomUUID()).values();
      const statuses = { write: new Set<number>(), read: new Set<number>() };

      async function sendRemainingRecords() {
        for (const id of ids) {
          statuses.write.add((await walker.request('POST', '/evidence', { ...record, id })).status);
          statuses.read.add((await reader.request('GET', '/groups')).status);
        }
      }
      await Promise.all(Array.from({ length: 40 }, sendRemainingRecords));

      expect(statuses).toEqual({ write: new Set([200, 429]), read: new Set([200]) });
      expect(readPeakMb()).toBeLessThan(MAX_RESIDENT_MB);
    });
  },
);
