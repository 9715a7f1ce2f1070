from sunporch.api.routing import ApiBlueprint

blueprint = ApiBlueprint("do_not_knock", __name__)
