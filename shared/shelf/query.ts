import type { Query } from '@/lib/library/rows';

/** Up to this many rows are found at a glance, so finding, sorting and filtering are not offered. */
export const FEW_ROWS = 8;

/** Everything, in the list's own order. */
export const NO_QUERY: Query = {};

export const isNarrowed = ({ text, status }: Query): boolean => !!text?.trim() || !!status;

export const isBlank = (query: Query): boolean => !isNarrowed(query) && !query.order;
