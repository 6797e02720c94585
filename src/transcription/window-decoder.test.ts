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
  const decoded = await decodeWindow(
    async request =>
      transcripts[requests.push(request) - 1] ?? transcripts.at(-1),
    {
      ranges: [{ startMs: 0, endMs: 5000 }],
      language: 'auto',
      establishedLanguage: null,
      promptHint: '',
      isPreview: false,
      ...requestFields,
    },
  );
  return {
    ...decoded,
    isSplit: decoded === null,
    texts: decoded?.segments.map(segment => segment.text),
    requests,
  };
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

test('a loop that varies between retries is kept once', async () => {
  const { texts } = await decodeWith(
    [10, 12].map(count => buildTranscript(Array(count).fill('Thank you.'))),
  );

  expect(texts).toEqual(['Thank you.']);
});

test('repetition on which every attempt agrees is kept', async () => {
  const lines = Array(4).fill('One two three four.');

  expect((await decodeWith([buildTranscript(lines)])).texts).toEqual(lines);
});

test.each([
  ['empty', buildTranscript([])],
  ['noise', buildTranscript(['Zork flim.'], { logProbability: -2.4 })],
])(
  'a retry that is %s does not replace the text before a loop',
  async (_, retryTranscript) => {
    const { texts } = await decodeWith([
      buildTranscript(['Good joke.', 'ha '.repeat(15)]),
      retryTranscript,
    ]);

    expect(texts).toEqual(['Good joke.', 'ha']);
  },
);

test('a decode that hits the token limit ends at its last complete segment', async () => {
  const transcript = buildTranscript(['Complete.', 'Cut o'], {
    isTruncated: true,
  });
  transcript.segments[0].endMs = 2000;

  expect(await decodeWith([transcript])).toMatchObject({
    texts: ['Complete.'],
    decodedMs: 2000,
  });
});

test.each([
  ['hits the token limit before any timestamp', { isTruncated: true }],
  ['changes language', { language: 'de' }],
])('a long window that %s is split', async (_, fields) => {
  const { isSplit } = await decodeWith([buildTranscript(['Text'], fields)], {
    ranges: [{ startMs: 0, endMs: 28_000 }],
    establishedLanguage: 'en',
  });

  expect(isSplit).toBe(true);
});

test('a dictionary name spoken by itself is kept', async () => {
  const { texts } = await decodeWith(
    [buildTranscript(['Kwame Osei.']), buildTranscript(['Call me Jose.'])],
    { promptHint: 'Kwame Osei, Siobhán.' },
  );

  expect(texts).toEqual(['Kwame Osei.']);
});

test('a preview omits an echoed dictionary', async () => {
  const promptHint = 'Kwame Osei, Siobhán.';

  expect(
    (
      await decodeWith([buildTranscript([promptHint])], {
        promptHint,
        isPreview: true,
      })
    ).texts,
  ).toEqual([]);
});

test('an echoed dictionary is replaced by a decode without the hint', async () => {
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
    (
      await decodeWith([
        buildTranscript(['[Music]', '♪ ♪', '[BLANK_AUDIO] Welcome.']),
      ])
    ).texts,
  ).toEqual(['Welcome.']);
});

test('a clear detection changes the language within a recording', async () => {
  const { language } = await decodeWith(
    [buildTranscript(['Guten Morgen.'], { language: 'de' })],
    { establishedLanguage: 'en' },
  );

  expect(language).toBe('de');
});

test('an unclear detection keeps the previous language', async () => {
  const unclear = buildTranscript(['Oké.'], {
    language: 'nl',
    languageProbability: 0.3,
  });

  const { requests } = await decodeWith([unclear, buildTranscript(['Okay.'])], {
    establishedLanguage: 'en',
  });

  expect(requests.map(request => request.language)).toEqual(['auto', 'en']);
});
