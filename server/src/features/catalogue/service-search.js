import MiniSearch from 'minisearch';
import { keptWhileSame } from './lists.js';

const FILLER = new Set('a an and are car from i in is it my of on the to when with'.split(' '));
const MAX_QUERY_WORDS = 12;

// "won't" and "wont" are one word, and so are "A/C" and "AC".
const wordsOf = (text) =>
  text
    .toLowerCase()
    .replace(/['’/]/g, '')
    .split(/[^\p{L}\p{M}\d]+/u)
    .filter((word) => word && !FILLER.has(word));

// "brakes" finds "brake", and "not starting" finds "won't start".
const stem = (word) => word.replace(/(?<=\w{4})(ing|ed)$|(?<=\w{3})s$/, '').replace(/^(wont|doesnt|isnt|no)$/, 'not');

const indexOf = keptWhileSame((documents) => {
  const index = new MiniSearch({
    fields: ['name', 'symptoms', 'category'],
    tokenize: wordsOf,
    processTerm: stem,
    searchOptions: {
      tokenize: (query) => wordsOf(query).slice(0, MAX_QUERY_WORDS),
      boost: { name: 3, symptoms: 2, category: 1.5 },
      prefix: (term, at, terms) => at === terms.length - 1,
      fuzzy: (term) => (term.length > 4 ? 0.25 : false),
    },
  });
  index.addAll(documents);
  return index;
});

/** Services that match a name or a symptom, best first. Only those that match the most words are kept. */
export function searchServices(services, query) {
  const documents = services.map(({ name, category, symptoms }, id) => ({
    id,
    name,
    category,
    symptoms: symptoms.join(' '),
  }));
  // "not" helps a match, but is none by itself.
  const hits = indexOf(documents).search(query, { filter: (hit) => hit.queryTerms.some((term) => term !== 'not') });
  const mostWords = Math.max(...hits.map((hit) => hit.queryTerms.length));
  return hits.filter((hit) => hit.queryTerms.length === mostWords).map((hit) => services[hit.id]);
}
