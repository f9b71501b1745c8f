import { jest } from '@jest/globals';
import type * as Library from 'react-native-iap';

export const ErrorCode = {
  DeferredPayment: 'deferred-payment',
  NetworkError: 'network-error',
  Pending: 'pending',
  UserCancelled: 'user-cancelled',
} satisfies { [Name in keyof typeof Library.ErrorCode]?: `${(typeof Library.ErrorCode)[Name]}` };

export const deepLinkToSubscriptionsIOS = jest.fn();
export const fetchProducts = jest.fn(async () => []);
export const finishTransaction = jest.fn();
export const getAvailablePurchases = jest.fn(async () => []);
export const getPendingTransactionsIOS = jest.fn(async () => []);
export const initConnection = jest.fn(async () => true);
export const purchaseErrorListener = jest.fn(() => ({ remove: jest.fn() }));
export const purchaseUpdatedListener = jest.fn(() => ({ remove: jest.fn() }));
export const requestPurchase = jest.fn();
export const restorePurchases = jest.fn();
