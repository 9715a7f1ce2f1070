from collections import defaultdict
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Select, bindparam, func, select, true, tuple_

from sunporch.dashboard.periods import Period
from sunporch.dashboard.schemas import (
    DashboardQuery,
    DashboardResponse,
    RepMetrics,
    TimeSeriesPoint,
)
from sunporch.dashboard.sources import (
    METRIC_SOURCES,
    MetricSource,
    ReportFilter,
    resolve_report_filter,
    select_source_rows,
)
from sunporch.database import db
from sunporch.teams.models import Member


class GroupKey(NamedTuple):
    """Identifies one member's metrics, one point of the time series, or, if empty, the totals."""

    member_id: UUID | None = None
    bucket_number: int | None = None


MetricsByGroup = defaultdict[GroupKey, dict[str, Any]]


def get_dashboard(member: Member, query: DashboardQuery) -> DashboardResponse:
    report_filter = resolve_report_filter(member, query)
    metrics_by_group = aggregate_metrics(report_filter)
    time_series = [
        TimeSeriesPoint(
            date=bucket_start.date(),
            hour=bucket_start.hour if query.period == Period.TODAY else None,
            **metrics_by_group[GroupKey(bucket_number=bucket_number)],
        )
        for bucket_number, bucket_start in enumerate(report_filter.period_range.bucket_starts, 1)
    ]
    return DashboardResponse(
        time_series=time_series,
        rep_metrics=list_rep_metrics(report_filter, metrics_by_group),
        **metrics_by_group[GroupKey()],
    )


def aggregate_metrics(report_filter: ReportFilter) -> MetricsByGroup:
    """Query each source once, so that its totals, time series and per-member metrics agree."""
    period_range = report_filter.period_range
    parameters = {
        "team_id": report_filter.team_id,
        "member_id": report_filter.member_id,
        "starts": period_range.bucket_starts,
        "ends": [*period_range.bucket_starts[1:], period_range.end],
    }
    metrics_by_group: MetricsByGroup = defaultdict(dict)
    for source in METRIC_SOURCES:
        statement = build_aggregate_statement(source, is_team=report_filter.member_id is None)
        field_names = [aggregate.name for aggregate in source.aggregates]
        for member_id, bucket_number, *values in db.session.execute(statement, parameters).all():
            metrics = metrics_by_group[GroupKey(member_id, bucket_number)]
            metrics.update(zip(field_names, values, strict=True))
    return metrics_by_group


@cache
def build_aggregate_statement(source: MetricSource, *, is_team: bool) -> Select[*tuple[Any, ...]]:
    """Select the fields of `GroupKey`, then the source's aggregates.

    Each bucket is one index range. Grouping by an expression of the time column is slower: the
    planner expects one group per row, and sorts a large team's knocks on disk.
    """
    timestamp_array = ARRAY(DateTime(timezone=True))
    buckets = (
        func.unnest(
            bindparam("starts", type_=timestamp_array), bindparam("ends", type_=timestamp_array)
        )
        .table_valued("start", "end", with_ordinality="number")
        .render_derived()
    )
    subtotals = (
        select_source_rows(
            source,
            team_id=bindparam("team_id"),
            member_id=None if is_team else bindparam("member_id"),
            start=buckets.c.start,
            end=buckets.c.end,
        )
        .add_columns(source.member_column, *source.aggregates)
        .group_by(source.member_column)
        .lateral()
    )
    member_id, *values = subtotals.c
    return (
        select(
            member_id, buckets.c.number, *(func.coalesce(func.sum(value), 0) for value in values)
        )
        .select_from(buckets.join(subtotals, true()))
        .group_by(func.grouping_sets(member_id, buckets.c.number, tuple_()))
    )


def list_rep_metrics(
    report_filter: ReportFilter, metrics_by_group: MetricsByGroup
) -> list[RepMetrics]:
    statement = select(Member.id, Member.display_name, Member.active).filter_by(
        team_id=report_filter.team_id
    )
    if report_filter.member_id:
        statement = statement.filter_by(id=report_filter.member_id)
    rep_metrics = []
    for member_id, name, active in db.session.execute(statement.order_by(Member.display_name)):
        metrics = metrics_by_group[GroupKey(member_id=member_id)]
        if active or metrics:
            rep_metrics.append(
                RepMetrics(member_id=member_id, display_name=name, active=active, **metrics)
            )
    return rep_metrics
