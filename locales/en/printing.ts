export const printing = { errors: {} };
