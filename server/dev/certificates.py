"""Issues the development certificate. The CA's key is never stored, so it can sign nothing else."""

from dataclasses import dataclass
from datetime import timedelta
from ipaddress import ip_address
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from alcada.core.clock import get_current_time

# iOS refuses a server certificate that is valid for more than 825 days.
LIFETIME = timedelta(days=800)
CA_NAME = x509.Name.from_rfc4514_string("CN=Alcada development CA")
SERVER_NAME = x509.Name.from_rfc4514_string("CN=Alcada development server")
CA_KEY_USAGE = x509.KeyUsage(
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    key_cert_sign=True,
    crl_sign=False,
    encipher_only=False,
    decipher_only=False,
)


@dataclass(frozen=True)
class CertificatePaths:
    ca_certificate: Path
    server_certificate: Path
    server_key: Path


def ensure_certificates(directory: Path, ip_addresses: list[str]) -> CertificatePaths:
    """Keep the current certificates, which devices already trust, if they cover `ip_addresses`."""
    paths = CertificatePaths(directory / "ca.pem", directory / "server.pem", directory / "server-key.pem")
    host_names = [
        x509.DNSName("localhost"),
        *(x509.IPAddress(ip_address(address)) for address in ip_addresses),
    ]
    if not is_certificate_usable(paths.server_certificate, host_names):
        write_certificates(paths, host_names)
    return paths


def is_certificate_usable(certificate_path: Path, host_names: list[x509.GeneralName]) -> bool:
    if not certificate_path.exists():
        return False
    certificate = x509.load_pem_x509_certificate(certificate_path.read_bytes())
    covered_names = certificate.extensions.get_extension_for_class(x509.SubjectAlternativeName).value
    return set(host_names) <= set(covered_names) and certificate.not_valid_after_utc > get_current_time()


def write_certificates(paths: CertificatePaths, host_names: list[x509.GeneralName]) -> None:
    ca_key = ec.generate_private_key(ec.SECP256R1())
    server_key = ec.generate_private_key(ec.SECP256R1())
    ca_certificate = (
        create_builder(CA_NAME, ca_key.public_key())
        .add_extension(x509.BasicConstraints(ca=True, path_length=0), critical=True)
        .add_extension(CA_KEY_USAGE, critical=True)
        .sign(ca_key, SHA256())
    )
    server_certificate = (
        create_builder(SERVER_NAME, server_key.public_key())
        .add_extension(x509.SubjectAlternativeName(host_names), critical=False)
        .add_extension(x509.ExtendedKeyUsage([x509.OID_SERVER_AUTH]), critical=False)
        .add_extension(
            x509.AuthorityKeyIdentifier.from_issuer_public_key(ca_key.public_key()), critical=False
        )
        .sign(ca_key, SHA256())
    )
    paths.ca_certificate.write_bytes(ca_certificate.public_bytes(Encoding.PEM))
    paths.server_key.write_bytes(server_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()))
    paths.server_certificate.write_bytes(server_certificate.public_bytes(Encoding.PEM))


def create_builder(subject_name: x509.Name, public_key: ec.EllipticCurvePublicKey) -> x509.CertificateBuilder:
    # Backdated for devices whose clock is behind.
    start_time = get_current_time() - timedelta(days=1)
    return x509.CertificateBuilder(
        issuer_name=CA_NAME,
        subject_name=subject_name,
        public_key=public_key,
        serial_number=x509.random_serial_number(),
        not_valid_before=start_time,
        not_valid_after=start_time + LIFETIME,
    ).add_extension(x509.SubjectKeyIdentifier.from_public_key(public_key), critical=False)
