from rest_framework import serializers


class ActionField(serializers.JSONField):
    pass
