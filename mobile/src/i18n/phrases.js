export const carName = ({ make, model }) => `${make} ${model}`;

/** Joins the facts that there are. */
export const dotted = (...facts) => facts.filter(Boolean).join(' · ');

/** How long a paged list is known to be, such as "3" or "60+". Null when it is empty. */
export const countSoFar = ({ items, hasNextPage }) =>
  items?.length ? `${items.length}${hasNextPage ? '+' : ''}` : null;
