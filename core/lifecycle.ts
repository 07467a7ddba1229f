import { createAction } from '@reduxjs/toolkit';

/** The app has returned to the foreground. */
export const appForegrounded = createAction('app/foregrounded');
