// Many tests cause a handled error on purpose.
jest.mock('@/utils/logger', () => ({ logError: () => {}, createErrorLogger: () => () => {} }));
