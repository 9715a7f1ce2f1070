from collections import defaultdict
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, func, literal, select, tuple_

from sunporch.dashboard.periods import Period
from sunporch.dashboard.schemas import (
    DashboardQuery,
    DashboardResponse,
    RepMetrics,
    TimeSeriesPoint,
)
from sunporch.dashboard.sources import (
    METRIC_SOURCES,
    ReportFilter,
    resolve_report_filter,
    select_source_rows,
)
from sunporch.database import db
from sunporch.teams.models import Member


class GroupKey(NamedTuple):
    """Identifies one member's figures, one point of the time series, or, if empty, the totals."""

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
    """Scan each source once, so that its totals, time series and per-member figures agree."""
    bucket_starts = literal(
        report_filter.period_range.bucket_starts, ARRAY(DateTime(timezone=True))
    )
    metrics_by_group: MetricsByGroup = defaultdict(dict)
    for source in METRIC_SOURCES:
        key_columns = [source.member_column, func.width_bucket(source.time_column, bucket_starts)]
        statement = (
            select_source_rows(source, report_filter)
            .add_columns(*key_columns, *source.aggregates)
            .group_by(func.grouping_sets(*key_columns, tuple_()))
        )
        field_names = [aggregate.name for aggregate in source.aggregates]
        for member_id, bucket_number, *values in db.session.execute(statement):
            metrics = metrics_by_group[GroupKey(member_id, bucket_number)]
            metrics.update(zip(field_names, values, strict=True))
    return metrics_by_group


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
