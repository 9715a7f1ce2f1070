from flask import Blueprint

blueprint = Blueprint("caller", __name__, template_folder="templates")
