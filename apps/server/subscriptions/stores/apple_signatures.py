"""Verifies the JWS values that the App Store signs."""

import base64
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification

from subscriptions.errors import InvalidReceiptError, StoreUnavailableError
from subscriptions.stores.base import get_required_setting, read_credential_file

ALGORITHM = "ES256"
# Apple's root also certifies developers' own keys. Only these extensions mark the App Store's.
LEAF_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
MALFORMED_JWS_ERRORS = (
    jwt.PyJWTError,
    verification.VerificationError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    OSError,
    OverflowError,
    TypeError,
    ValueError,
)


def decode_signed_payload(signed_payload: str) -> dict[str, Any]:
    """Return the payload if its certificate chain ends at a configured root."""
    trusted_roots = _load_trusted_roots()
    try:
        unverified = jwt.decode_complete(signed_payload, options={"verify_signature": False})
        signed_at = parse_timestamp(unverified["payload"]["signedDate"])
        public_key = _verify_chain(unverified["header"]["x5c"], trusted_roots, signed_at)
        return jwt.decode(signed_payload, jwt.Key.load(public_key, ALGORITHM), [ALGORITHM])
    except MALFORMED_JWS_ERRORS as error:
        raise InvalidReceiptError(f"JWS verification raised {type(error).__name__}") from error


def parse_timestamp(epoch_milliseconds: int) -> datetime:
    return datetime.fromtimestamp(epoch_milliseconds / 1000, UTC)


def _verify_chain(
    encoded_chain: list[str], trusted_roots: verification.Store, signed_at: datetime
) -> EllipticCurvePublicKey:
    # The chain's own root is ignored: trust comes only from trusted_roots.
    leaf, intermediate, _ = (
        x509.load_der_x509_certificate(base64.b64decode(item)) for item in encoded_chain
    )
    verifier = (
        verification.PolicyBuilder()
        .store(trusted_roots)
        # A receipt can stay on a device for longer than its leaf certificate is valid.
        .time(signed_at)
        .extension_policies(
            ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
            ee_policy=verification.ExtensionPolicy.permit_all(),
        )
        .build_client_verifier()
    )
    _, issuer, _ = verifier.verify(leaf, [intermediate]).chain
    leaf.extensions.get_extension_for_oid(LEAF_EXTENSION_OID)
    issuer.extensions.get_extension_for_oid(INTERMEDIATE_EXTENSION_OID)
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError(f"leaf key must be an elliptic curve key, got {type(public_key).__name__}")
    return public_key


def _load_trusted_roots() -> verification.Store:
    paths = get_required_setting("APP_STORE_ROOT_CERTIFICATE_FILES")
    try:
        return verification.Store(
            [x509.load_der_x509_certificate(read_credential_file(path)) for path in paths]
        )
    except ValueError as error:
        raise StoreUnavailableError("APP_STORE_ROOT_CERTIFICATE_FILES must be DER files") from error
