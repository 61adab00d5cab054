import { expect, test } from 'vitest';
import { isOffensive } from '../wordFilter';

test.each([
  'fuck this hill',
  'FUCKING rain',
  'fuuuck',
  'what a sh1t day',
  'that is bullshit',
  'shitty weather',
  'you asshole',
  'dickhead',
  'such a dick',
  'wankers',
  'faggot',
  '🥾🥾 bitches!',
])('flags "%s"', (text) => {
  expect(isOffensive(text)).toBe(true);
});

test.each([
  'From Scunthorpe to Penistone, then Cockermouth and Sussex',
  "Offa's Dyke with Dick Cummings",
  'Annalise, Anushka, Shital, Fagan and Ms Dickinson',
  'A morning in Fukuoka',
  'Only 455 steps along the A55',
  'Blue tits in the pussy willow by the rapeseed',
  'Shiitake and cumin for dinner',
  'A classic assessment of the cockpit',
  'It varies with age and sex',
])('does not flag "%s"', (text) => {
  expect(isOffensive(text)).toBe(false);
});
