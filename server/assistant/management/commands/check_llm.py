from asgiref.sync import async_to_sync
from django.core.management import BaseCommand, CommandError

from assistant.llm_checks import CHECKS, CheckFailedError
from llm.errors import LlmError
from mini_apps.errors import BuildFailedError


class Command(BaseCommand):
    help = "Tries the configured LLM on each of the product's jobs. Sends no user data."

    def handle(self, *args: object, **options: object) -> None:
        failure_count = 0
        for name, run_check in CHECKS.items():
            try:
                async_to_sync(run_check)()
            except (CheckFailedError, BuildFailedError, LlmError) as error:
                failure_count += 1
                self.stdout.write(self.style.ERROR(f"FAIL {name}: {error}"))
            else:
                self.stdout.write(self.style.SUCCESS(f"PASS {name}"))

        if failure_count:
            raise CommandError(f"{failure_count} of {len(CHECKS)} checks failed")
