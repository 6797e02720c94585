import { decodeWindow, selectAudioContextSize } from './window-decoder';

function buildTranscript(texts, { logProbability = -0.2, ...fields } = {}) {
  return {
    segments: texts.map(text => ({
      text,
      startMs: 0,
      endMs: 5000,
      averageLogProbability: logProbability,
    })),
    language: 'en',
    languageProbability: 0.99,
    noSpeechProbability: 0,
    isTruncated: false,
    ...fields,
  };
}

/** The engine returns `transcripts` in turn, and then repeats the last one. */
async function decodeWith(transcripts, requestFields = {}) {
  const requests = [];
  const { segments, language } = await decodeWindow(
    async request =>
      transcripts[requests.push(request) - 1] ?? transcripts.at(-1),
    {
      ranges: [{ startMs: 0, endMs: 5000 }],
      language: 'auto',
      previousLanguage: null,
      promptHint: '',
      allowRetries: true,
      ...requestFields,
    },
  );
  return { texts: segments.map(segment => segment.text), language, requests };
}

test.each([
  [1000, 512],
  [7680, 512],
  [7700, 768],
  [23_000, 1280],
  [23_100, 1500],
])(
  '%d ms of audio use an encoder context of %d',
  (durationMs, expectedSize) => {
    expect(selectAudioContextSize(durationMs)).toBe(expectedSize);
  },
);

test('a confident window is decoded once, greedily', async () => {
  const { requests } = await decodeWith([buildTranscript(['Good morning.'])]);

  expect(requests).toMatchObject([{ beamSize: 1, temperature: 0 }]);
});

test.each([
  ['loops', buildTranscript(Array(10).fill('Thank you.'))],
  ['is unsure', buildTranscript(['Could mourning.'], { logProbability: -0.9 })],
  ['is truncated', buildTranscript(['Good'], { isTruncated: true })],
  ['is empty', buildTranscript([])],
])(
  'a window that %s is redone with the beam at full context',
  async (_, firstTranscript) => {
    const { texts, requests } = await decodeWith([
      firstTranscript,
      buildTranscript(['Good morning.']),
    ]);

    expect(requests[1]).toMatchObject({ beamSize: 5, audioContextSize: 1500 });
    expect(texts).toEqual(['Good morning.']);
  },
);

test('a loop that survives every retry is kept once', async () => {
  expect(
    (await decodeWith([buildTranscript(Array(10).fill('Thank you.'))])).texts,
  ).toEqual(['Thank you.']);
});

test('a recited dictionary is replaced by a decode without the hint', async () => {
  const echo = buildTranscript(['Kwame Osei, Siobhán.']);

  const { texts, requests } = await decodeWith(
    [echo, echo, buildTranscript(['Hello there.'])],
    { promptHint: 'Kwame Osei, Siobhán.' },
  );

  expect(requests.at(-1).promptHint).toBe('');
  expect(texts).toEqual(['Hello there.']);
});

test('unsure text on a window without speech is dropped', async () => {
  const transcript = buildTranscript(['Thanks for watching.'], {
    logProbability: -1.2,
    noSpeechProbability: 0.9,
  });

  expect((await decodeWith([transcript])).texts).toEqual([]);
});

test('sound captions are dropped', async () => {
  expect(
    (await decodeWith([buildTranscript(['[Music]', '♪ ♪', 'Welcome.'])])).texts,
  ).toEqual(['Welcome.']);
});

test('a clear detection changes the language within a recording', async () => {
  const { language } = await decodeWith(
    [buildTranscript(['Guten Morgen.'], { language: 'de' })],
    { previousLanguage: 'en' },
  );

  expect(language).toBe('de');
});

test('an unclear detection keeps the previous language', async () => {
  const unclear = buildTranscript(['Oké.'], {
    language: 'nl',
    languageProbability: 0.3,
  });

  const { requests } = await decodeWith([unclear, buildTranscript(['Okay.'])], {
    previousLanguage: 'en',
  });

  expect(requests.map(request => request.language)).toEqual(['auto', 'en']);
});
