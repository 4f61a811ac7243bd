import MiniSearch from 'minisearch';

const MAKE_NICKNAMES = {
  Chevrolet: 'chevy',
  'Hindustan Motors': 'hm',
  'Mercedes-Benz': 'merc',
  SsangYong: 'mahindra',
  Volkswagen: 'vw',
};
const MAX_QUERY_WORDS = 16;
const MAX_RUN = 4;
const PREFIX_TRUST = 0.8;
const TYPO_TRUST = 0.7;

/** Letters and digits part, so "XUV700" and "xuv 700" have the same words. An engine size such as 1.2 stays whole. */
function wordsOf(text) {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replaceAll('+', ' plus ');
  return plain.match(/\p{L}+|(?<!\d)\d\.\d(?!\d)|\d+/gu) ?? [];
}

/** Every stretch of neighbouring words, joined up. Matching these makes spacing irrelevant. */
function runsOf(words) {
  return words.flatMap((_, from) =>
    words.slice(from, from + MAX_RUN).map((__, extra) => {
      const to = from + extra + 1;
      return { term: words.slice(from, to).join(''), from, to };
    }),
  );
}

// Short words and numbers must be exact: i10 is not a typo of i20, nor Zeta of Zest.
function typosAllowed(term) {
  if (term.length < 4 || /\d/.test(term)) return 0;
  return term.length < 7 ? 1 : 2;
}

// Edit distance counts two swapped letters as two typos, though it is one slip of the thumb.
const swapsOf = (term) =>
  [...term.slice(1)].map((letter, at) => term.slice(0, at) + letter + term[at] + term.slice(at + 2));

/** Finds which of many short names a query mentions, and which words of the query and of the name agree. */
function nameFinder(names) {
  const entries = names.map((name) => ({ words: wordsOf(name), runs: runsOf(wordsOf(name)) }));
  const index = new MiniSearch({ fields: ['terms'], tokenize: (terms) => terms.split(' ') });
  index.addAll(entries.map(({ runs }, id) => ({ id, terms: runs.map((run) => run.term).join(' ') })));

  function linksFrom(asked, isLast) {
    const typos = typosAllowed(asked.term);
    const hits = index.search({
      queries: [
        { queries: [asked.term], prefix: isLast, fuzzy: typos || false },
        ...(typos === 1 ? swapsOf(asked.term) : []),
      ],
    });
    return hits.flatMap(({ id, match }) =>
      entries[id].runs
        .filter((run) => Object.hasOwn(match, run.term))
        .map((run) => ({ id, asked, run, ...likeness(asked, run, isLast) }))
        .filter((link) => link.letters > 0),
    );
  }

  return (words) => {
    const links = runsOf(words).flatMap((asked) => linksFrom(asked, asked.to === words.length));
    const found = new Map();
    for (const link of links.sort((a, b) => b.letters - a.letters || a.run.term.length - b.run.term.length)) {
      if (!found.has(link.id)) found.set(link.id, []);
      const taken = found.get(link.id);
      if (!taken.some((other) => overlap(other.asked, link.asked) || overlap(other.run, link.run))) taken.push(link);
    }
    return [...found].map(([id, taken]) => ({ id, ...summarise(entries[id].words, taken) }));
  };
}

const overlap = (a, b) => a.from < b.to && b.from < a.to;

/** How many letters of agreement a hit is worth. */
function likeness(asked, run, isLast) {
  if (asked.term === run.term) return { letters: run.term.length, kind: 'exact' };
  if (isLast && run.term.startsWith(asked.term)) return { letters: asked.term.length * PREFIX_TRUST, kind: 'prefix' };
  // Without these, "Swift D" would be a typo of "Swift", and "Celerio" of "Celerio X".
  const joinsWords = asked.to - asked.from > 1 || run.to - run.from > 1;
  const differsByWord = joinsWords && (asked.term.includes(run.term) || run.term.includes(asked.term));
  if (differsByWord || /\d/.test(run.term) || run.term.length < 4) return { letters: 0 };
  return { letters: Math.min(asked.term.length, run.term.length) * TYPO_TRUST, kind: 'typo' };
}

function summarise(nameWords, links) {
  const covered = links.reduce((sum, { run }) => sum + run.to - run.from, 0);
  return {
    letters: links.reduce((sum, link) => sum + link.letters, 0),
    missingWords: nameWords.length - covered,
    exact: links.every((link) => link.kind === 'exact'),
    unfinished: links.some((link) => link.kind === 'prefix'),
  };
}

/**
 * Search over `{ make, model, aliases }` records. A model scores for the letters of the query that its name explains,
 * so the most specific one wins, and words that name no model (trims, years, colours) count for nothing.
 */
export function buildModelSearch(models) {
  const makes = [...new Set(models.map((model) => model.make))];
  const names = models.flatMap((model) => [model.model, ...model.aliases].map((name) => ({ name, model })));
  const findMakes = nameFinder(makes.map((make) => `${make} ${MAKE_NICKNAMES[make] ?? ''}`));
  const findNames = nameFinder(names.map(({ name }) => name));

  function makesIn(words) {
    return new Map(findMakes(words).map((hit) => [makes[hit.id], hit]));
  }

  function rank(words, namedMakes) {
    const anyMakeIsCertain = [...namedMakes.values()].some((hit) => hit.exact && hit.letters > 1);
    const best = new Map();
    const offer = (candidate) => {
      if (candidate.score > (best.get(candidate.model)?.score ?? 0)) best.set(candidate.model, candidate);
    };
    for (const model of models) {
      if (namedMakes.has(model.make)) offer({ model, score: Math.min(namedMakes.get(model.make).letters, 4) });
    }
    for (const hit of findNames(words)) {
      const { model } = names[hit.id];
      const make = namedMakes.get(model.make);
      const whole = hit.missingWords === 0;
      const fit = hit.letters + (whole ? (hit.unfinished ? 0.5 : 2) : -0.75 * hit.missingWords);
      const makeBonus = make ? Math.min(make.letters, 4) + 1 : anyMakeIsCertain ? -3 : 0;
      offer({ model, score: fit + makeBonus, hit, spelledOut: whole && !hit.unfinished });
    }
    return [...best.values()].sort(
      (a, b) => b.score - a.score || a.model.model.length - b.model.model.length || compareNames(a.model, b.model),
    );
  }

  return {
    /** The likeliest models for whatever was typed so far, best first. */
    search(query, limit) {
      const words = wordsOf(query).slice(0, MAX_QUERY_WORDS);
      const ranked = rank(words, makesIn(words));
      const [top] = ranked;
      const isRival = ({ model }) => top.spelledOut && model.make !== top.model.make;
      const plausible = ranked.filter((found) => found.score >= top.score * (isRival(found) ? 0.9 : 0.5));
      return plausible.slice(0, limit).map(({ model }) => model);
    },

    /** The listed model that a make and model name beyond doubt, if there is one. */
    recognise({ make, model }) {
      const words = wordsOf(`${make} ${model}`).slice(0, MAX_QUERY_WORDS);
      const namedMakes = makesIn(wordsOf(make).slice(0, MAX_QUERY_WORDS));
      // A long name spelled exactly settles it under any make, so a Fortuner can't pass as an unlisted hatch.
      const isCertain = (found) => namedMakes.has(found.model.make) || (found.hit.exact && found.hit.letters >= 6);
      return rank(words, namedMakes).find((found) => found.spelledOut && isCertain(found))?.model;
    },

    /** The listed make that the text names, if there is one. */
    recogniseMake(text) {
      const hits = [...makesIn(wordsOf(text).slice(0, MAX_QUERY_WORDS))].filter(([, hit]) => !hit.unfinished);
      return hits.sort(([, a], [, b]) => b.letters - a.letters || a.missingWords - b.missingWords)[0]?.[0];
    },
  };
}

const compareNames = (a, b) => a.model.localeCompare(b.model, 'en') || a.make.localeCompare(b.make, 'en');
