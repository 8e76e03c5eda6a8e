export const TEST_CREDENTIALS = { email: 'rose@example.com', password: 'peonies-in-may' };
