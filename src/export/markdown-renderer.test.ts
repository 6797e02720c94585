import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { parse as parseYaml } from 'yaml';
import { buildNote } from '../notes/note-rows';
import { renderMarkdown } from './markdown-renderer';

const parser = new MarkdownIt({ html: true });

function renderParts({ title = 'Plan', segments = [], outputs = [] }) {
  const note = buildNote({ title, source: 'record', status: 'transcribed' });
  const markdown = renderMarkdown({
    note,
    segments,
    outputs,
    marks: [],
    customPrompts: [],
  });
  const [, frontMatter, body] = markdown.match(/^---\n(.*?)\n---\n(.*)$/s);
  return { fields: parseYaml(frontMatter), html: parser.render(body) };
}

test('any title is read back from the front matter', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), title => {
      expect(renderParts({ title }).fields.title).toBe(title);
    }),
    {
      examples: [
        ['Q3/Q4: "plan" \'x\' 🎙️ #1'],
        ['---'],
        ['null'],
        ['a\u0085b'],
      ],
    },
  );
});

test('any transcript text renders as itself', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[!-~]+$/), text => {
      const { html } = renderParts({ segments: [{ startMs: 0, text }] });
      expect(html).toContain(`</strong> ${parser.utils.escapeHtml(text)}</p>`);
    }),
    { examples: [['<b>*a*</b>'], ['![a](b)'], ['&amp;']] },
  );
});

test('links, images and HTML in an output stay text', () => {
  const text = '![a](image.png) [b](page.html) <img src="c">';
  const { html } = renderParts({
    outputs: [{ kind: 'summaryShort', hasResult: true, items: [], text }],
  });
  expect(html).toContain(`<p>${parser.utils.escapeHtml(text)}</p>`);
});
