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
  '¡Qué MIERDA de cuesta!',
  'eres un cabro\u0301n',
  'hijo de puta',
  'Scheißwetter',
  'du Arschloch',
])('flags "%s"', (text) => {
  expect(isOffensive(text, 'en')).toBe(true);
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
  'Un perro negro, un panal y un pañal',
  'La disputa por el cono y la computadora',
  'Mit dicker Jacke am Kanal entlang',
  'Ein Marsch zum Barsch, etwas schlampig geplant',
  'Fickle weather on Lake Huron',
])('does not flag "%s"', (text) => {
  expect(isOffensive(text, 'en')).toBe(false);
});

test.each([
  ['de', 'Das Eis ist dick'],
  ['de', 'Du bist ein Ass, auch ohne Abo'],
  ['es', 'Hoy cenamos rape'],
] as const)('does not flag a homograph from a sender who uses %s: "%s"', (language, text) => {
  expect(isOffensive(text, language)).toBe(false);
});

test('flags an English term from a sender who uses another language', () => {
  expect(isOffensive('fuck this hill', 'de')).toBe(true);
});
