import { joinContent, safeHtml } from './html';

it('escapes markup in a value', () => {
  expect(safeHtml`<p>${'<script>"&'}</p>`.source).toBe('<p>&#60;script&#62;&#34;&#38;</p>');
});

it('isolates the direction of each line of right-to-left text', () => {
  expect(safeHtml`${'וו LB1\nתקין'}`.source).toBe('\u2068וו LB1\u2069\n\u2068תקין\u2069');
});

it('joins only the parts that are present', () => {
  expect(safeHtml`${joinContent([null, 'Deck', '', false, 'WO-1'])}`.source).toBe('Deck · WO-1');
});
