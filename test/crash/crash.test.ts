/** Kills the app with SIGKILL at seeded times. KILL_COUNT sets how often. */
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';
import { after, test } from 'node:test';
import {
  installModels,
  stopNodeApp,
  waitForBackgroundWork,
} from '../../dev/node/node-app';
import {
  synthesizeTone,
  writeWavFile,
} from '../../dev/sample-data/synthetic-audio';
import { resolveDataPath } from '../../src/audio/audio-paths';
import { PASSPHRASE, SCENARIOS, startCrashApp } from './scenarios';

const SCENARIO_NAMES = Object.keys(SCENARIOS);
const KILL_COUNT = Number(process.env.KILL_COUNT ?? 2 * SCENARIO_NAMES.length);
const MAX_LOST_SECONDS = 1;

const inputDirectory = mkdtempSync(join(tmpdir(), 'sayleaf crash '));
writeWavFile(join(inputDirectory, 'short.wav'), synthesizeTone(20));
writeWavFile(join(inputDirectory, 'long.wav'), synthesizeTone(300));
after(() => rmSync(inputDirectory, { recursive: true }));

function getSeededFraction(seed) {
  return (
    createHash('sha256').update(String(seed)).digest().readUInt32BE() / 2 ** 32
  );
}

/** Resolves to the seconds of audio that the child reported for each note. */
async function runUntilKilled(scenarioName, rootDirectory, killDelayMs) {
  const childArgs = [
    '--import',
    'tsx',
    join(__dirname, 'child.ts'),
    scenarioName,
    rootDirectory,
    inputDirectory,
  ];
  // A process group, so that the kill also ends the stand-in codec.
  const child = spawn(process.execPath, childArgs, {
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const reportedSeconds = new Map();
  for await (const line of createInterface({ input: child.stdout })) {
    const { isReady, noteId, durationSec } = JSON.parse(line);
    if (isReady) {
      setTimeout(() => process.kill(-child.pid, 'SIGKILL'), killDelayMs);
    } else {
      reportedSeconds.set(noteId, durationSec);
    }
  }
  assert.deepEqual(await exit, [null, 'SIGKILL']);
  return reportedSeconds;
}

async function measureLostSeconds(app, noteId, reportedSec) {
  const note = await app.notes.findNote(noteId);
  const savedMs = note
    ? await app.device.audioCodec.measureDurationMs(
        resolveDataPath(app.device.fileSystem, note.audioPath),
      )
    : 0;
  return Math.max(0, reportedSec - savedMs / 1000);
}

async function assertTranscriptCoversAudioOnce(app, note) {
  const segments = await app.transcripts.listSegments(note.id);
  assert.equal(note.status, 'transcribed');
  assert.deepEqual(
    segments.map(segment => segment.startMs),
    [0, ...segments.slice(0, -1).map(segment => segment.endMs)],
  );
  assert.ok(note.durationSec * 1000 - segments.at(-1).endMs < 100);
}

function assertNoOrphanFiles(app, notes) {
  assert.deepEqual(
    readdirSync(app.audioStorage.directory),
    notes.map(note => basename(note.audioPath)).sort(),
  );
  assert.deepEqual(readdirSync(app.models.directory), [
    'light-llm',
    'light-stt',
  ]);
  assert.deepEqual(readdirSync(app.device.fileSystem.cacheDirectory), []);
}

async function assertStorageIntact(app) {
  assert.deepEqual(await app.database.executeSql('PRAGMA integrity_check'), [
    { integrity_check: 'ok' },
  ]);
  assert.deepEqual(
    await app.database.executeSql('PRAGMA foreign_key_check'),
    [],
  );
  for (const { kind, sha256 } of app.models.getAssets()) {
    assert.equal(
      await app.device.fileSystem.computeSha256(app.models.getModelPath(kind)),
      sha256,
    );
  }
}

for (let seed = 0; seed < KILL_COUNT; seed++) {
  const scenarioName = SCENARIO_NAMES[seed % SCENARIO_NAMES.length];
  const killDelayMs = Math.round(
    getSeededFraction(seed) * SCENARIOS[scenarioName].maxKillDelayMs,
  );

  test(`a kill ${killDelayMs} ms into ${scenarioName} loses nothing (seed ${seed})`, async context => {
    const rootDirectory = join(inputDirectory, `seed-${seed}`);
    const reportedSeconds = await runUntilKilled(
      scenarioName,
      rootDirectory,
      killDelayMs,
    );

    const errors = [];
    const { app, engines } = await startCrashApp(rootDirectory, error =>
      errors.push(error),
    );
    context.after(async () => {
      await stopNodeApp(app);
      await engines.closeEngineSet();
      rmSync(rootDirectory, { recursive: true });
    });
    await installModels(app);
    if (existsSync(join(rootDirectory, 'backup.zip'))) {
      await app.backup.restoreBackup(
        join(rootDirectory, 'backup.zip'),
        PASSPHRASE,
      );
    }
    await waitForBackgroundWork(app);

    for (const [noteId, reportedSec] of reportedSeconds) {
      const lostSec = await measureLostSeconds(app, noteId, reportedSec);
      assert.ok(
        lostSec <= MAX_LOST_SECONDS,
        `lostSec=${lostSec} of reportedSec=${reportedSec}`,
      );
    }
    const notes = await app.notes.listNotes();
    for (const note of notes) {
      await assertTranscriptCoversAudioOnce(app, note);
    }
    assertNoOrphanFiles(app, notes);
    await assertStorageIntact(app);
    assert.deepEqual(errors, []);
  });
}
