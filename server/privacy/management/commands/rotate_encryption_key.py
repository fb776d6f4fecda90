from django.core.management import BaseCommand, CommandError

from core.encryption import DecryptionError
from core.key_rotation import rotate_encrypted_columns
from privacy.services.exports import reencrypt_export_files


class Command(BaseCommand):
    help = "Re-encrypts all rows and export files with the first key in FIELD_ENCRYPTION_KEYS."

    def handle(self, *args: object, **options: object) -> None:
        try:
            for model_label, row_count in rotate_encrypted_columns():
                self.stdout.write(f"{model_label} rows: {row_count}")
            self.stdout.write(f"Export files: {reencrypt_export_files()}")
        except DecryptionError as error:
            raise CommandError(f"{error}; append the previous key and run again") from error

        self.stdout.write("Done. Only the first key in FIELD_ENCRYPTION_KEYS is still in use.")
