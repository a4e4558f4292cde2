import fc from 'fast-check';

import { markup } from './markup';

describe('markup', () => {
  it('escapes interpolated text', () => {
    expect(markup`<b>${'<img src="x"> & co'}</b>`.html).toBe('<b>&lt;img src=&quot;x&quot;&gt; &amp; co</b>');
  });

  it('does not escape nested markup again', () => {
    const cells = ['a&b', 'c'].map((text) => markup`<i>${text}</i>`);

    expect(markup`<p>${cells}</p>`.html).toBe('<p><i>a&amp;b</i><i>c</i></p>');
  });

  it('renders 0, but not null or false', () => {
    expect(markup`${null}${0}${false}`.html).toBe('0');
  });

  it('lets no text open a tag or close an attribute', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(markup`${text}`.html).not.toMatch(/[<>"']/);
      }),
    );
  });
});
