export const carName = ({ make, model }) => `${make} ${model}`;

/** Joins the facts that there are. */
export const dotted = (...facts) => facts.filter(Boolean).join(' · ');
