"""A generated certificate chain, and the App Store's payloads and API signed with it."""

import base64
from datetime import UTC, datetime
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from django.utils import timezone
from rest_framework.test import APIClient

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
HOSTS = {"Production": "api.storekit.apple.com", "Sandbox": "api.storekit-sandbox.apple.com"}
MONTHLY, YEARLY = "app.xomnho.premium.monthly", "app.xomnho.premium.yearly"
ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = 1, 2, 3, 4, 5
STORE_ID = "2000000000000001"


def to_milliseconds(day):
    return int(datetime.fromisoformat(day).replace(tzinfo=UTC).timestamp() * 1000)


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


def create_certificate(name, key, issuer_name, issuer_key, *, is_ca, oid=None, last_year=2100):
    key_usage = x509.KeyUsage(not is_ca, False, False, False, False, is_ca, is_ca, False, False)
    authority_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(last_year, 12, 31, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(is_ca, None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(authority_id, critical=False)
    )
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA384()).public_bytes(serialization.Encoding.DER)


class SigningChain:
    """Like Apple's chain, it has P-384 authorities and a P-256 leaf."""

    def __init__(
        self, *, root_key=None, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID, last_year=2100
    ):
        self.root_key = root_key or ec.generate_private_key(ec.SECP384R1())
        self.leaf_key = ec.generate_private_key(ec.SECP256R1())
        root, leaf = ("Root", self.root_key), ("Leaf", self.leaf_key)
        intermediate = ("Intermediate", ec.generate_private_key(ec.SECP384R1()))
        self.certificates = [
            create_certificate(
                *leaf, *intermediate, is_ca=False, oid=leaf_oid, last_year=last_year
            ),
            create_certificate(*intermediate, *root, is_ca=True, oid=intermediate_oid),
            create_certificate(*root, *root, is_ca=True),
        ]

    def sign_payload(self, payload):
        x5c = [base64.b64encode(certificate).decode() for certificate in self.certificates]
        payload = {"signedDate": int(timezone.now().timestamp() * 1000), **payload}
        return jwt.encode(payload, jwt.Key.load(self.leaf_key, "ES256"), "ES256", {"x5c": x5c})


class AppStoreFixture:
    def __init__(self, directory, billing_account_id, http_mock=None):
        self.chain = SigningChain()
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.billing_account_id = str(billing_account_id)
        self.http_mock = http_mock
        (directory / "root.cer").write_bytes(self.chain.certificates[2])
        (directory / "key.p8").write_bytes(encode_private_key(self.api_key))
        self.settings = {
            "APP_STORE_ISSUER_ID": "issuer-id",
            "APP_STORE_KEY_ID": "key-id",
            "APP_STORE_PRIVATE_KEY_FILE": str(directory / "key.p8"),
            "APP_STORE_ROOT_CERTIFICATE_FILES": [str(directory / "root.cer")],
        }

    def build_transaction(self, **fields):
        return {
            "transactionId": STORE_ID,
            "originalTransactionId": STORE_ID,
            "bundleId": "app.xomnho",
            "productId": MONTHLY,
            "type": "Auto-Renewable Subscription",
            "environment": "Production",
            "purchaseDate": to_milliseconds("2027-01-01"),
            "expiresDate": to_milliseconds("2027-02-01"),
            "appAccountToken": self.billing_account_id,
            **fields,
        }

    def sign_transaction(self, **fields):
        return self.chain.sign_payload(self.build_transaction(**fields))

    def build_status_response(self, status=ACTIVE, renewal=None, **fields):
        renewal_info = {
            "originalTransactionId": STORE_ID,
            "autoRenewProductId": fields.get("productId", MONTHLY),
            "autoRenewStatus": 1,
            **(renewal or {}),
        }
        item = {
            "originalTransactionId": STORE_ID,
            "status": status,
            "signedTransactionInfo": self.sign_transaction(**fields),
            "signedRenewalInfo": self.chain.sign_payload(renewal_info),
        }
        return {"data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [item]}]}

    def set_response(self, environment="Production", **response):
        url = f"https://{HOSTS[environment]}/inApps/v1/subscriptions/{STORE_ID}"
        self.http_mock.upsert("GET", url, **response)

    def set_status(self, status=ACTIVE, renewal=None, **fields):
        body = self.build_status_response(status, renewal, **fields)
        self.set_response(fields.get("environment", "Production"), json=body)

    def build_notification(self, name, **fields):
        notification_type, _, subtype = name.partition("/")
        payload = {
            "notificationType": notification_type,
            **({"subtype": subtype} if subtype else {}),
            "notificationUUID": str(uuid4()),
            "version": "2.0",
            "data": {"signedTransactionInfo": self.sign_transaction(**fields)},
        }
        return {"signedPayload": self.chain.sign_payload(payload)}

    def post_notification(self, body):
        return APIClient().post("/subscription/notifications/app-store", body)

    def send_notification(self, name, **fields):
        return self.post_notification(self.build_notification(name, **fields))

    def submit_receipt(self, client, receipt=None):
        body = {"platform": "ios", "receipt": receipt or self.sign_transaction()}
        return client.post("/subscription/verify", body)

    def subscribe(self, client):
        self.set_status()
        assert self.submit_receipt(client).json()["user"]["tier"] == "premium"
