"""Requests generated from the OpenAPI document must get a documented response below 500."""

import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis.strategies import one_of
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.accounts.populated_account import populate_account
from wearcast.admin import set_moderator_role
from wearcast.app import create_api

EXAMPLE_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "12"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_dict(create_api().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def generate_cases(operation):
    """Return valid and invalid requests, the same ones on every run."""
    cases = []

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def use_existing_references(case, owner):
    """Replace generated references, or nearly every valid request would end at a 404."""
    references = {**vars(owner), "post_id": owner.visible_post_id, "cutout_path": None}
    if isinstance(case.body, dict):
        case.body.update({name: references[name] for name in case.body.keys() & references})
    # A PUT creates a record, so it keeps its generated ID.
    if case.method != "PUT" or case.path.startswith("/posts"):
        parameters = case.path_parameters
        parameters.update({name: references[name] for name in parameters.keys() & references})


async def send_case(client, case, user):
    request = requests.Request(**case.as_transport_kwargs(base_url="http://test")).prepare()
    headers = {name: value for name, value in request.headers.items() if name != "Authorization"}
    return await client.request(
        request.method, request.url, content=request.body, headers=headers | user.headers
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_requests_get_documented_responses(
    client, context, session, create_user, upload_image, operation
):
    owner = await populate_account(client, context, create_user, upload_image)
    await set_moderator_role(session, owner.user.email, is_moderator=True)
    await session.commit()

    for index, case in enumerate(generate_cases(operation)):
        if index % 4:
            use_existing_references(case, owner)
        response = await send_case(client, case, owner.user)

        case.validate_response(response, checks=CHECKS)
