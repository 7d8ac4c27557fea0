import {
  APIError,
  APIException,
  type AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { findPlan } from './products.js';
import {
  type PurchaseVerifier,
  type StoreSubscription,
  VerificationError,
} from './PurchaseVerifier.js';
import type { SubscriptionStatus } from './schemas.js';

/**
 * App Review and TestFlight buy in the sandbox through the production server. The library skips
 * signature checks for its other two environments, so the environment is not configurable.
 */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;
type SignedEnvironment = (typeof ENVIRONMENTS)[number];

const NOT_FOUND_ERRORS: unknown[] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Whether to ask Apple's OCSP responder if a signing certificate was revoked. */
  enableOnlineChecks: boolean;
  createApiClient: (environment: Environment) => AppStoreServerAPIClient;
}

/** A purchase id is `<environment>:<originalTransactionId>`, since each environment has its own ids. */
export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  const dataVerifiers = {
    [Environment.PRODUCTION]: createDataVerifier(options, Environment.PRODUCTION),
    [Environment.SANDBOX]: createDataVerifier(options, Environment.SANDBOX),
  };

  async function decodePurchaseId(
    environment: SignedEnvironment,
    signedTransaction: string,
  ): Promise<string> {
    const transaction =
      await dataVerifiers[environment].verifyAndDecodeTransaction(signedTransaction);
    return `${environment}:${transaction.originalTransactionId}`;
  }

  return {
    verifyReceipt: (receipt) =>
      verifyInAnyEnvironment((environment) => decodePurchaseId(environment, receipt)),

    verifyNotification: ({ payload }) =>
      verifyInAnyEnvironment(async (environment) => {
        const { data } = await dataVerifiers[environment].verifyAndDecodeNotification(payload);
        return data?.signedTransactionInfo
          ? decodePurchaseId(environment, data.signedTransactionInfo)
          : null;
      }),

    async fetchSubscription(purchaseId) {
      const [environment, transactionId] = purchaseId.split(':') as [SignedEnvironment, string];
      const item = await fetchLastTransaction(options.createApiClient(environment), transactionId);
      return item ? decodeSubscription(dataVerifiers[environment], item) : null;
    },
  };
}

function createDataVerifier(
  { rootCertificates, enableOnlineChecks, bundleId, appAppleId }: AppStoreOptions,
  environment: SignedEnvironment,
): SignedDataVerifier {
  return new SignedDataVerifier(
    rootCertificates,
    enableOnlineChecks,
    environment,
    bundleId,
    appAppleId,
  );
}

/** A `SignedDataVerifier` accepts one environment, which is unknown until the data is decoded. */
async function verifyInAnyEnvironment<Result>(
  verifyData: (environment: SignedEnvironment) => Promise<Result>,
): Promise<Result> {
  const failures: string[] = [];
  for (const environment of ENVIRONMENTS) {
    try {
      return await verifyData(environment);
    } catch (error) {
      if (
        !(error instanceof VerificationException) ||
        error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
      ) {
        throw error;
      }
      failures.push(`${VerificationStatus[error.status]} in ${environment}`);
    }
  }
  throw new VerificationError(`App Store signature check returned ${failures.join(' and ')}`);
}

async function fetchLastTransaction(
  apiClient: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(originalTransactionId);
    return groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    if (error instanceof APIException && NOT_FOUND_ERRORS.includes(error.apiError)) {
      return undefined;
    }
    throw error;
  }
}

async function decodeSubscription(
  dataVerifier: SignedDataVerifier,
  { status, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
): Promise<StoreSubscription | null> {
  const transaction = await dataVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewalInfo = await dataVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  const plan = findPlan(transaction.productId);
  const expiresDate =
    status === Status.BILLING_GRACE_PERIOD
      ? renewalInfo.gracePeriodExpiresDate
      : transaction.expiresDate;
  if (plan === undefined || expiresDate === undefined) {
    return null;
  }
  return {
    plan,
    status: convertStatus(status, renewalInfo),
    expiresAt: new Date(expiresDate),
    accountToken: transaction.appAccountToken ?? null,
  };
}

function convertStatus(
  status: LastTransactionsItem['status'],
  renewalInfo: JWSRenewalInfoDecodedPayload,
): SubscriptionStatus {
  switch (status) {
    case Status.ACTIVE:
      return renewalInfo.autoRenewStatus === AutoRenewStatus.ON ? 'renewing' : 'cancelled';
    case Status.BILLING_GRACE_PERIOD:
      return 'gracePeriod';
    default:
      return 'inactive';
  }
}
