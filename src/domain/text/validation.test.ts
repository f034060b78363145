import { buildIntegerSchema } from './validation';

const schema = buildIntegerSchema(0, 9999);

it.each([' 12 ', '012', '１２'])('reads "%s" as 12', text => {
  expect(schema.parse(text)).toBe(12);
});

it.each(['', '-1', '1.000', '1,5', '1e3', '12 pcs'])('refuses "%s"', text => {
  expect(schema.safeParse(text).success).toBe(false);
});
