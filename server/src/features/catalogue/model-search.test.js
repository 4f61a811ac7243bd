import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { carModelFields } from '@doorstep/core/inputs/catalogue';
import { readTable } from './data/read-table.js';
import { buildModelSearch } from './model-search.js';
import { referenceModels } from './reference-models.js';

const models = referenceModels();
const { search, recognise } = buildModelSearch(models);
const first = (query) => search(query, 1)[0]?.model;

describe('the list of car models', () => {
  it('has at least 300, each valid and listed once', () => {
    assert.ok(models.length >= 300);
    for (const model of models) carModelFields.parse(model);
    assert.equal(new Set(models.map((model) => model.id)).size, models.length);
  });

  it('keeps its class rule: a make is luxury throughout, or not at all', () => {
    const luxuryMakes = new Set(models.filter((model) => model.carClass === 'luxury').map((model) => model.make));
    for (const { make, carClass } of models) assert.equal(carClass === 'luxury', luxuryMakes.has(make));
  });
});

describe('finding a car model', () => {
  const typed = {
    swift: 'Swift',
    'swift dzire vdi': 'Swift Dzire',
    wagonr: 'Wagon R',
    'Hyundai Grand i10 Magna 1.2': 'Grand i10',
    'xuv 700': 'XUV700',
    inova: 'Innova',
    swfit: 'Swift',
    fortu: 'Fortuner',
    'innova 2.4 crysta': 'Innova Crysta',
    'baleno zeta': 'Baleno',
    'mercedes c 220 cdi': 'C-Class',
    zzzz: undefined,
    '*(': undefined,
  };
  for (const [query, model] of Object.entries(typed)) {
    it(`reads “${query}” as ${model ?? 'nothing'}`, () => assert.equal(first(query), model));
  }

  it('finds and recognises every model by its own name', () => {
    for (const model of models) {
      assert.equal(search(`${model.make} ${model.model}`, 1)[0], model);
      assert.equal(recognise(model), model);
    }
  });

  it('recognises no model in a make alone', () => {
    for (const make of new Set(models.map((model) => model.make))) {
      assert.equal(recognise({ make, model: 'Prototype' }), undefined, make);
    }
  });

  it('finds the right model first for at least 95% of 200 advert-style names', () => {
    const adverts = readTable('advert-names.csv');
    const missed = adverts.filter(({ advert, model }) => first(advert) !== model);
    assert.equal(adverts.length, 200);
    assert.ok(missed.length <= 10, missed.map(({ advert }) => advert).join('\n'));
  });
});
