import { Refusal } from '@doorstep/core/refusal';
import { found } from '../../platform/database/rows.js';
import { newId } from '../../platform/ids.js';
import { keptWhileSame, nameKeyOf } from './lists.js';
import { buildModelSearch } from './model-search.js';
import { referenceModels } from './reference-models.js';

const modelKey = ({ make, model }) => nameKeyOf(`${make} ${model}`);

const listWith = keptWhileSame((edits) => {
  const editedKeys = new Set(edits.map(modelKey));
  const untouched = referenceModels().filter((model) => !editedKeys.has(modelKey(model)));
  const byId = new Map([...untouched, ...edits].map((model) => [model.id, model]));
  const models = [...byId.values()].sort((a, b) => modelKey(a).localeCompare(modelKey(b), 'en'));
  return { models, byId, ...buildModelSearch(models) };
});

/** The reference list with admins' additions and corrections laid over it, and its search. */
export const modelList = async (ctx) =>
  listWith(await ctx.db.selectFrom('carModels').selectAll().orderBy('id').execute());

export const findModel = async (ctx, id) => found((await modelList(ctx)).byId.get(id));

/** What a car takes from its listed model. */
export const asListed = ({ id, make, model, carClass }) => ({
  make,
  model,
  carClass,
  carModelId: id,
  needsReview: false,
});

/** The server decides the class. The owner's choice counts only for an unlisted model, and an admin reviews it. */
export async function classify(ctx, { make, model, carClass }) {
  const list = await modelList(ctx);
  const listed = list.models.find((known) => modelKey(known) === modelKey({ make, model }));
  const recognised = listed ?? list.recognise({ make, model });
  if (recognised) return asListed(recognised);

  const knownMake = list.recogniseMake(make);
  const siblings = list.models.filter((known) => known.make === knownMake);
  const isLuxuryMake = siblings.length > 0 && siblings.every((known) => known.carClass === 'luxury');
  if (!isLuxuryMake && !carClass) throw new Refusal('car_class_required', { field: 'carClass' });
  return { make, model, carClass: isLuxuryMake ? 'luxury' : carClass, carModelId: null, needsReview: true };
}

/** Adds a model or, given its id, corrects one. Owners' cars follow, and bookings keep their copies. */
export async function saveModel(ctx, changes, id) {
  const model = { ...(id ? await findModel(ctx, id) : { id: newId(), aliases: [] }), ...changes };
  const row = { ...model, nameKey: modelKey(model) };
  const { models } = await modelList(ctx);
  if (models.some((other) => other.id !== row.id && modelKey(other) === row.nameKey)) {
    throw new Refusal('car_model_exists', { field: 'model' });
  }
  await ctx.db
    .insertInto('carModels')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await ctx.db.updateTable('cars').set(asListed(model)).where('carModelId', '=', model.id).execute();
  return model;
}
