import { html, trustMarkup } from './html';

test('escapes text', () => {
  expect(String(html`${`<b a="1">R&D's`}`)).toBe('&lt;b a=&quot;1&quot;&gt;R&amp;D&#39;s');
});

test('joins nested templates without escaping them twice', () => {
  const names = ['A&B', 'C'].map((name) => html`<b>${name}</b>`);

  expect(String(html`${names}`)).toBe('<b>A&amp;B</b><b>C</b>');
});

test('renders zero, but nothing for null, undefined and false', () => {
  expect(String(html`${[null, undefined, false, 0]}`)).toBe('0');
});

test('inserts trusted markup unchanged', () => {
  expect(String(html`${trustMarkup('<svg/>')}`)).toBe('<svg/>');
});
