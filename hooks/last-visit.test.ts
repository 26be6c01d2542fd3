import { afterLooking } from './last-visit';

const at = (time) => `2026-03-02T${time}:00.000Z`;

test('a visit ends after half an hour away, and an older cached feed changes nothing', () => {
  const looks = ['08:00', '08:10', '12:00', '12:05', '09:00'];
  let visits = null;
  const previous = looks.map((time) => (visits = afterLooking(visits, at(time))).previous);
  expect(previous).toEqual([null, null, at('08:10'), at('08:10'), at('08:10')]);
});
