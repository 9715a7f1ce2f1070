def get_dashboard(client, **query):
    return client.get("/dashboard", query_string=query).json


def get_statement(client, **query):
    return client.get("/dashboard/commission", query_string=query).json


def get_metric_by_rep(dashboard, field_name):
    return {metrics["displayName"]: metrics[field_name] for metrics in dashboard["repMetrics"]}
